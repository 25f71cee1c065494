import { inviteLink, limitOf, readInvite, readServerAddress } from './addresses';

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

test.each([
  ['https://grain.example.com', undefined],
  ['https://10.example.com:8443', undefined],
  ['https://172.32.0.1', undefined],
  ['http://127.0.0.1:8080', 'thisDevice'],
  ['https://localhost', 'thisDevice'],
  ['http://[::1]:8080', 'thisDevice'],
  ['http://0.0.0.0:8080', 'thisDevice'],
  ['http://192.168.1.20:8080', 'noHttps'],
  ['http://grain.example.com', 'noHttps'],
  ['https://192.168.1.20', 'ownNetwork'],
  ['https://172.20.0.4', 'ownNetwork'],
  ['https://office.local', 'ownNetwork'],
  ['https://farm-office:8443', 'ownNetwork'],
])('what keeps %s from serving a crew is %s', (address, limit) => {
  expect(limitOf(address)).toBe(limit);
});
