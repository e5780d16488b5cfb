declare module '*/icon.png' {
  const source: number;
  export default source;
}
