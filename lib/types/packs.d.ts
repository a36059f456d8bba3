declare module "*.pack" {
  const asset: number;
  export default asset;
}
