export type AccountRoutes = {
  Profile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  Inbox: undefined;
};
