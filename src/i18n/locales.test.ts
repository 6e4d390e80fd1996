import { resources } from '.';

function mapToPlaceholders(node) {
  if (typeof node === 'string') return [...new Set(node.match(/{{.*?}}|<\/?\w+>/g))].sort();
  return Object.fromEntries(Object.entries(node).map(([key, value]) => [key, mapToPlaceholders(value)]));
}

test.each(['es', 'vi'])('%s has exactly the keys and placeholders of English', (language) => {
  expect(mapToPlaceholders(resources[language])).toEqual(mapToPlaceholders(resources.en));
});
