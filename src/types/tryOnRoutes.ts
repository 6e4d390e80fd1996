export type TryOnRoutes = {
  TryOnDetail: { tryOnId: string };
};
