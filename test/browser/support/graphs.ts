export const chartOf = (app) => app.find('img', 'Graph').locator('svg');

export async function openGraph(app, name) {
  await app.tab('Graphs');
  await app.tap(/Choose a graph$/);
  await app.choose(name);
}
