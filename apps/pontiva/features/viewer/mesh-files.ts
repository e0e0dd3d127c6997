const meshFormats = ['stl', 'ply', 'obj'] as const;
export type MeshFormat = (typeof meshFormats)[number];

export const meshFormatOf = (name: string): MeshFormat | undefined =>
  meshFormats.find((format) => name.toLowerCase().endsWith(`.${format}`));

/** True for a file that the 3D viewer can open. */
export const isMesh = (file: { name: string }): boolean => meshFormatOf(file.name) !== undefined;
