/** A browser's Back button only moves through its history. */
export default function useBackPress() {}
