declare module 'opencc-js/dict/*' {
  /** `from to|from to alternative|…` */
  const table: string;
  export default table;
}
