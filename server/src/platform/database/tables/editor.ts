export interface EditorTables {
  editorTokens: {
    /** The hash of the token. */
    id: string;
    createdAt: number;
  };
}
