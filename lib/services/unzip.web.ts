export { unzipInMemory as readZipEntry } from "./unzip-in-memory";
