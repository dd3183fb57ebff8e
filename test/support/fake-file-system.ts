// Stands in for the parts of expo-file-system that the platform adapters use.

/** File content by URI. */
export const storedFiles = new Map<string, string>();

export const Paths = { cache: "file:///cache" };

export class File {
  readonly uri: string;

  constructor(...pathSegments: string[]) {
    this.uri = pathSegments.join("/");
  }

  get size(): number {
    return new TextEncoder().encode(storedFiles.get(this.uri)).length;
  }

  create(): void {
    if (storedFiles.has(this.uri)) {
      throw new Error(`File already exists: ${this.uri}`);
    }
    this.write("");
  }

  write(text: string): void {
    storedFiles.set(this.uri, text);
  }

  async text(): Promise<string> {
    const text = storedFiles.get(this.uri);
    if (text === undefined) {
      throw new Error(`File does not exist: ${this.uri}`);
    }
    return text;
  }

  async bytes(): Promise<Uint8Array> {
    return new TextEncoder().encode(await this.text());
  }

  delete(): void {
    storedFiles.delete(this.uri);
  }
}

export class Directory {
  readonly uri: string;

  constructor(...pathSegments: string[]) {
    this.uri = `${pathSegments.join("/")}/`;
  }

  get exists(): boolean {
    return this.listFileUris().length > 0;
  }

  delete(): void {
    if (!this.exists) {
      throw new Error(`Directory does not exist: ${this.uri}`);
    }
    for (const fileUri of this.listFileUris()) {
      storedFiles.delete(fileUri);
    }
  }

  private listFileUris(): string[] {
    return [...storedFiles.keys()].filter((fileUri) => fileUri.startsWith(this.uri));
  }
}
