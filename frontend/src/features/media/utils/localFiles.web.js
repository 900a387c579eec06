export const toFilePart = async (uri) => (await fetch(uri)).blob();

export const discardCopy = (uri) => URL.revokeObjectURL(uri);
