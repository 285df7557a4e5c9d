import type { PictureFolder } from "@sales-crm/offline";
import { Directory, File, Paths } from "expo-file-system";
// The newer API lists a folder synchronously, which would freeze the screen on a large catalogue.
import { readDirectoryAsync } from "expo-file-system/legacy";

const directory = (): Directory => new Directory(Paths.cache, "pictures");
const fileNamed = (name: string): File => new File(directory(), name);

export const pictureFolder: PictureFolder = {
  list: async () => (directory().exists ? readDirectoryAsync(directory().uri) : []),
  has: async (name) => fileNamed(name).exists,
  async save(name, bytes) {
    directory().create({ idempotent: true });
    // Under its own name only once whole. What a crash leaves behind is pruned.
    const part = fileNamed(`${name}.part`);
    part.write(bytes);
    await part.move(fileNamed(name), { overwrite: true });
  },
  remove: async (name) => fileNamed(name).delete(),
};

/** The address of a stored picture. Whether the file is still there shows when it is loaded. */
export const pictureUri = (name: string): string => `${Paths.cache.uri}pictures/${name}`;
