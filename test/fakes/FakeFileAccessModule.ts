const GIGABYTE = 1024 ** 3;

/** The native module of react-native-file-access, with Android's behavior. */
export class FakeFileAccessModule {
  readonly files = new Map<string, Buffer>();
  freeByteCount = GIGABYTE;

  reset(): void {
    this.files.clear();
    this.freeByteCount = GIGABYTE;
  }

  getConstants = () => ({ CacheDir: '/cache' });
  df = async () => ({ internal_free: this.freeByteCount });
  mkdir = async (path: string) => path;
  stat = async (path: string) => ({ size: this.getFile(path).length });

  writeFile = async (path: string, data: string, encoding: BufferEncoding) =>
    void this.files.set(path, Buffer.from(data, encoding));

  appendFile = async (path: string, data: string, encoding: BufferEncoding) => {
    const start = this.files.get(path) ?? Buffer.alloc(0);
    this.files.set(path, Buffer.concat([start, Buffer.from(data, encoding)]));
  };

  readFileChunk = async (
    path: string,
    offset: number,
    length: number,
    encoding: BufferEncoding,
  ) => {
    const chunk = Buffer.alloc(length);
    this.getFile(path).copy(chunk, 0, offset);
    return chunk.toString(encoding);
  };

  cp = async (source: string, target: string) =>
    void this.files.set(target, this.getFile(source));

  mv = async (source: string, target: string) => {
    await this.cp(source, target);
    this.files.delete(source);
  };

  unlink = async (directory: string) => {
    const paths = [...this.files.keys()].filter((path) =>
      path.startsWith(`${directory}/`),
    );
    if (paths.length === 0) throw new Error(`Failed to unlink '${directory}'.`);
    for (const path of paths) this.files.delete(path);
  };

  private getFile(path: string): Buffer {
    const content = this.files.get(path);
    if (!content) throw new Error(`'${path}' does not exist.`);
    return content;
  }
}
