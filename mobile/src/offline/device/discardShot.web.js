export const discardShot = async (uri) => URL.revokeObjectURL(uri);
