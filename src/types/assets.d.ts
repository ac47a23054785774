// Metro gives the number by which it knows the asset.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  export { default } from '*.ttf';
}
