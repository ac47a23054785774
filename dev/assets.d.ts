// Metro turns an imported file into a reference that expo-asset can find the address of.

declare module '*.db' {
  const asset: number;
  export default asset;
}

declare module '*.txt' {
  export { default } from '*.db';
}

declare module '*.wasm' {
  export { default } from '*.db';
}
