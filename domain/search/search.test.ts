import { expect, test } from 'vitest';
import { matchesSearch } from './search';

const finds = (typed, name, label = null) =>
  matchesSearch(typed, { name, mobile: '9876543210', label });

test.each([
  ['traders alpha', 'Alpha Beta Traders'],
  ['ravi 102', 'Ravi Kumar', 'Flat A-102'],
  ['ravi +91 98765 43210', 'Ravi Kumar'],
  ['b179', 'Asha', 'B-179'],
  ['B-179', 'Asha', 'b179'],
  ['b179', 'Asha', 'B - 179'],
  ['b 179', 'Asha', 'B/179'],
  ["d'souza", 'Maria D’Souza'],
  ['D’Souza', "Maria D'Souza"],
  ['dsouza', "Maria D'Souza"],
  ['rk traders', 'R.K. Traders'],
  ['emile', 'Émile'],
  ['जरी', 'ज़री हाउस'],
  ['\u095Bरी', 'जरी हाउस'],
  ['चांदी', 'चाँदी वाला'],
  ['चाँदी', 'चांदी वाला'],
  ['चंद्र', 'रामचन्द्र'],
  ['चन्द्र', 'रामचंद्र'],
  ['१७९', 'Asha', 'B-179'],
  ['179', 'Asha', 'दुकान १७९'],
  ['\u202Aravi\u200B ku\u00ADmar\u202C', 'Ravi Kumar'],
  ['लक्ष्मी', 'लक्\u200Dष्मी'],
  ['किराना', 'Gupta Kirana'],
])('%s finds %s', (typed, name, label?) => {
  expect(finds(typed, name, label)).toBe(true);
});

test.each([
  ['किराना', 'kirana kiraana kir'],
  ['शर्मा', 'sharma sarma'],
  ['सुनीता', 'sunita suneeta sunitha'],
  ['कमला', 'kamla kamala'],
  ['लक्ष्मी', 'lakshmi laxmi'],
  ['सिंह', 'singh'],
  ['चौहान', 'chauhan chouhan'],
  ['पूजा', 'pooja puja'],
  ['अग्रवाल', 'agrawal agarwal aggarwal'],
  ['ज़री', 'zari jari'],
  ['चाँदी', 'chandi chaandi'],
  ['कृष्णा', 'krishna'],
  ['ज्ञान', 'gyan'],
  ['संजय', 'sanjay sanja'],
  ['विजय', 'vijay'],
  ['चंपा', 'champa'],
  ['मेहता', 'mehta'],
  ['फ़रहान', 'farhan'],
  ['मोहम्मद', 'mohammad mohammed'],
  ['स्टोर', 'store'],
  ['ट्रेडर्स', 'traders'],
  ['मेडिकल', 'medical'],
])('%s is found by typing %s', (name, spellings) => {
  expect(spellings.split(' ').filter((typed) => !finds(typed, name))).toEqual([]);
});

test.each([
  ['alpha gamma', 'Alpha Beta Traders'],
  ['flat 7', 'Asha', 'Flat 12'],
  ['b179', 'Asha', 'A-179'],
  ['vik', 'Ravi Kumar'],
  ['rvi', 'Ravi Kumar'],
  ['ram', 'शर्मा'],
  ['kirana', 'करीना'],
  ['काम', 'कमला'],
])('%s does not find %s', (typed, name, label?) => {
  expect(finds(typed, name, label)).toBe(false);
});
