/** A browser cannot speak SMB. */
export const shareClient = null;
