export type SetListRoutes = {
  AllSetLists: undefined;
  SetList: { id: string };
};
