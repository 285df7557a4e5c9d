declare module "*.png" {
  /** Metro's handle on a bundled image. */
  const asset: number;
  export default asset;
}
