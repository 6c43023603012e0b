import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { getStringLiterals, visitUiSource } from '../dev/screenTesting/sourceCode';
import { GLYPHS } from './icons';

/** Returns the strings given to `icon`, `endIcon`, an icon's `name` and `*_ICON(S)` constants. */
function findIconNames() {
  const names = [];
  visitUiSource({
    JSXAttribute({ node, parent }) {
      const isIconElement = ['Icon', 'IconDisc'].includes(parent.name.name);
      const propNames = isIconElement ? ['name'] : ['icon', 'endIcon'];
      if (propNames.includes(node.name.name)) names.push(...getStringLiterals(node.value));
    },
    ObjectProperty({ node, parent }) {
      const isDiscProps = parent.properties.some((property) => property.key?.name === 'tone');
      const propNames = isDiscProps ? ['icon', 'name'] : ['icon'];
      if (propNames.includes(node.key.name)) names.push(...getStringLiterals(node.value));
    },
    VariableDeclarator({ node }) {
      if (/_ICONS?$/.test(node.id.name)) names.push(...getStringLiterals(node.init));
    },
  });
  return names;
}

test('GLYPHS holds exactly the icons that the source names', () => {
  expect([...new Set(findIconNames())].sort()).toEqual(Object.keys(GLYPHS).sort());
});

test('each code point is the one in MaterialCommunityIcons', () => {
  const expectedEntries = Object.keys(GLYPHS).map((name) => [
    name,
    MaterialCommunityIcons.glyphMap[name],
  ]);

  expect(GLYPHS).toEqual(Object.fromEntries(expectedEntries));
});
