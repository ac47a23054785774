/** The text of a file, by its path from the project's root. */
export const projectText = (file) => new TextDecoder().decode(host.readFile(file));
