export const pickedFilePart = ({ file }) => file;
