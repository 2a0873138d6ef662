/**
 * The sheets that the tour opens at a route, each by the buttons that lead to it. Menus are all one component,
 * and so are questions, so one of each stands for the rest. The keyboard's journey checks the Apply sheet.
 */
export const SHEETS: Record<string, RegExp[][]> = {
  '/applications/[id]': [[/^Withdraw application/]],
  '/conversations/[id]': [
    [/^Message actions/],
    [/^Message actions/, /^Details/],
    [/^Add to message/, /^Poll$/],
    [/^See votes/],
  ],
  '/conversations/[id]/info': [[/Change name or picture/]],
  '/goals/[id]': [[/^Goal options/], [/^Add a task/]],
  '/goals/edit': [[/^Target date/]],
  '/opportunities/[id]': [[/show the sentence/], [/^Report this listing/]],
  '/organisations/[id]': [[/^Apply$/]],
  '/posts/[id]': [[/^Share$/], [/^Add a comment/]],
  '/saved': [[/^More for/, /^Add a note/]],
  '/search': [[/^Filters/]],
  '/wallet': [[/^Redeem a boost/]],
  '/console/listings/new': [[/^Field/]],
  '/console/prospects': [[/^Level/]],
  '/moderation': [[/^Reject/]],
};
