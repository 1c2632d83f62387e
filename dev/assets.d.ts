/** In the preview, Metro resolves each of these files to its URL. */
declare module '*.ttf' {
  const url: string;
  export default url;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.jpg' {
  const source: { uri: string };
  export default source;
}
