/** Repeats a piece of work, which says how many rows it dealt with, until it finds none. */
export async function inChunks(work: () => Promise<number>): Promise<void> {
  let count = await work();
  while (count > 0) count = await work();
}
