export type AccountRoutes = {
  Profile: undefined;
  Inbox: undefined;
};
