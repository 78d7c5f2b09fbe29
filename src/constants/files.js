// Photos are kept. The other two folders hold a backup on its way out or in, and may be emptied.
export const FOLDERS = { photos: "photos", outgoing: "outgoing", incoming: "incoming" };

export const READ_CHUNK_BYTES = 256 * 1024;
