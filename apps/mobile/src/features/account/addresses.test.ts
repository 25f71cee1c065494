import { inviteLink, readInvite, readServerAddress } from './addresses';

test.each([
  ['grain.example.com', 'https://grain.example.com'],
  [' Grain.Example.com/ ', 'https://grain.example.com'],
  ['http://farm-office:8080', 'http://farm-office:8080'],
  ['https://grain.example.com/join?code=ABCD2345', 'https://grain.example.com'],
  ['', undefined],
  ['two words', undefined],
  ['ftp://grain.example.com', undefined],
  ['https://grain.example.com@other.example.org', undefined],
])('the server address "%s" is %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test('an invite is read from a code, a link, or the message around one', () => {
  const link = inviteLink('https://grain.example.com', 'ABCD2345');
  const both = { code: 'ABCD2345', server: 'https://grain.example.com' };
  expect(readInvite(' abcd-2345 ')).toEqual({ code: 'ABCD2345' });
  expect(readInvite(link)).toEqual(both);
  expect(readInvite(`Join North Field on Grain Tickets: ${link}.`)).toEqual(both);
});
