/** "1 song", "1,240 songs". */
export function counted(count: number, one: string, many = `${one}s`) {
  return `${grouped(count)} ${count === 1 ? one : many}`;
}

export const grouped = (count: number) => count.toLocaleString('en-US');
