/** An installed app already has its own files. */
export function keepAppShell() {}
