// A page cannot open the browser's site settings.
export const openSystemSettings = async () => false;
