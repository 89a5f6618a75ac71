// Metro resolves an asset import to an opaque module id.

declare module "*.jpg" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.mp4" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.vtt" {
  const moduleId: number;
  export default moduleId;
}
