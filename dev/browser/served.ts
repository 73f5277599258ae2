/** The address of a file that `dev/start.ts` serves outside the bundle. */
export function servedUrl(name: string): string {
  return `${location.origin}/generated/${name}`;
}

export function importServed<Module>(name: string): Promise<Module> {
  const url = servedUrl(name);
  return import(/* @metro-ignore */ url);
}
