/** A browser downloads an export from memory, so no file is left behind. */
export async function removeTemporaryFiles(): Promise<void> {}
