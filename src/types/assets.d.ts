// Metro resolves an asset import to an opaque module id.

declare module "*.bin" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.png" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.webp" {
  const moduleId: number;
  export default moduleId;
}
