import assert from 'node:assert/strict';
import { FORMAT, may, stepsFrom, upgradeCommand, type Command } from '@grain/ledger';
import type { Answer, RefusedWrite } from '@grain/sync';
import { RESEND_WINDOW_MS } from '../../resend';
import { jpegOf } from '../jpeg';
import { Phone, type Fetch } from '../phone';
import { checkShows, checkTotals, readRecords } from './audit';
import { Dice } from './dice';
import { Seat, type Tab } from './seat';
import { URL } from './server';
import { PEOPLE, type Person, type Stage } from './stage';
import { Witness } from './witness';
import { PLANTED_PRICE } from './work';

const STEPS = 60;
const HOUR = 3_600_000;
const PORTAL = '<html>Welcome to the co-op’s Wi-Fi</html>';

/** The only error that a device may show. A slow reply can come from the server as it was before its upgrade. */
function mustUpdate(appFormat: number, firstFormat: number) {
  if (firstFormat === FORMAT) return /^$/;
  return appFormat < FORMAT ? /^Update this app/ : /^The server must be updated/;
}

/** One seed's story: four people on three devices work through bad luck, and then all is calm and everything is checked. */
export class Simulation {
  /** What happened, to print when a check fails. */
  readonly story: string[] = [];
  private readonly dice: Dice;
  private readonly witness: Witness;
  private readonly seats: Seat[];
  private readonly echoes: Parameters<Fetch>[] = [];
  private readonly failures: unknown[] = [];
  private backup: ReturnType<Stage['backUp']> | undefined;
  private isCalm = true;

  constructor(
    private readonly stage: Stage,
    seed: number,
  ) {
    stage.reset();
    this.dice = new Dice(seed);
    this.witness = new Witness(stage);
    const world = { now: () => stage.state.now, newId: this.dice.uuid };
    const seatOf = (people: Person[], tabs: number) => {
      const seat: Seat = new Seat(
        new Phone(URL, (...call) => this.carry(seat, call), world),
        people,
        tabs,
        stage.farmId,
        stage.firstRelease,
      );
      return seat;
    };
    this.seats = [seatOf(['owner'], 2), seatOf(['clerk'], 2), seatOf(['driver', 'helper'], 1)];
  }

  async run() {
    try {
      await this.begin();
      this.isCalm = false;
      for (let step = 0; step < STEPS; step++) await this.step();
      this.isCalm = true;
      await this.end();
    } finally {
      for (const seat of this.seats) seat.kill();
    }
  }

  private async begin() {
    const office = this.seats[0]!;
    const tab = await this.sync(office, 0);
    const [buyerId, binId] = [this.dice.uuid(), this.dice.uuid()];
    const start: Command[] = [
      { name: 'member.update', input: { id: this.stage.ids.clerk, changes: { canFinance: true } } },
      { name: 'buyer.save', input: { id: buyerId, isNew: true, changes: { name: 'Riverside' } } },
      { name: 'bin.save', input: { id: binId, isNew: true, changes: { name: 'Bin 1', capacityBu: 4000 } } },
      {
        name: 'bin.move',
        input: { id: this.dice.uuid(), binId, type: 'in', bushels: 3000, crop: 'corn', date: '2026-10-01' },
      },
      ...['North', 'South', 'West'].flatMap((name): Command[] => [
        { name: 'field.save', input: { id: this.dice.uuid(), isNew: true, changes: { name } } },
        { name: 'ticket.save', input: { id: this.dice.uuid(), isNew: true, changes: { status: 'draft' } } },
      ]),
    ];
    await tab!.farm.records.submitAll(start);
    for (const seat of this.seats) await this.sync(seat, 0);
    this.backup = this.stage.backUp();
  }

  private async step() {
    const { dice, stage } = this;
    const seat = dice.pick(this.seats)!;
    const at = dice.int(0, seat.tabCount - 1);
    const other = dice.pick(PEOPLE.slice(1))!;
    const tell =
      <T>(what: string, act: () => T) =>
      () => (this.story.push(`${seat.person}/${at}: ${what}`), act());
    stage.state.now += dice.int(1, 60) * 60_000;
    await dice.oneOf<unknown>([
      [90, () => this.work(seat, at)],
      [55, tell('sync', () => this.sync(seat, at, dice.chance(40)))],
      [5, tell('signal comes or goes', () => (seat.phone.online = dice.chance(50)))],
      [6, tell('power is about to go', () => seat.phone.isOff || (seat.phone.writesLeft = dice.int(0, 12)))],
      [3, tell('app is killed', () => seat.isBusy || seat.kill())],
      [
        2,
        tell('clock is wrong', () => (seat.phone.clockOffMs = dice.pick([1, -1, 43_800, -43_800])! * HOUR)),
      ],
      [
        4,
        tell(
          'phone changes hands',
          () => seat.isBusy || seat.people.length === 1 || seat.handTo(dice.pick(seat.people)!),
        ),
      ],
      [
        4,
        tell(
          'an old request arrives again',
          () => this.echoes.length && this.deliver(dice.pick(this.echoes)!),
        ),
      ],
      [8, () => this.manageTeam(other)],
      [1, tell(`${other} is invited`, () => stage.invite(other))],
      [
        1,
        tell('a bin is added by REST', () =>
          stage.rest('owner', 'POST', `/farms/${stage.farmId}/bins`, {
            id: dice.uuid(),
            name: 'By REST',
            capacityBu: 2000,
          }),
        ),
      ],
      [2, tell('backup', () => (this.backup = stage.backUp()))],
      [2, tell('restore', () => this.restore())],
      [stage.release.FORMAT < FORMAT ? 6 : 0, tell('server is upgraded', () => stage.upgrade())],
      [
        stage.firstRelease.FORMAT < FORMAT ? 14 : 0,
        tell('app is updated', () => seat.isBusy || this.updateApp(seat)),
      ],
    ]);
    // Lets whatever a second tab does on hearing of a write run to its end.
    await new Promise(setImmediate);
    if (this.failures.length > 0) throw this.failures[0];
  }

  private async restore() {
    this.witness.wasRestored = true;
    await this.stage.restore(this.backup!);
  }

  /** A browser gets the app from its server, so only an upgraded server can leave an old tab beside a new one. */
  private updateApp(seat: Seat) {
    seat.upgrade({ everyTab: this.stage.release.FORMAT < FORMAT || this.dice.chance(50) });
  }

  private async work(seat: Seat, at: number) {
    const tab = await seat.tab(at);
    const member = tab?.farm.records.member;
    if (!tab || !member) return;
    const label = `note ${this.story.length}.`;
    const command = await tab.release.chooseWork(this.dice, tab.farm.records.farm, member, label);
    if (!command || !(await this.submit(seat, tab, command))) return;

    const { id } = command.input;
    if (command.name !== 'ticket.save' || !command.input.isNew || this.dice.chance(60)) return;
    const save = () => tab.farm.photos.save({ kind: 'ticket', id }, jpegOf(label)).then(() => true);
    if (await seat.survive(save)) this.witness.photos.set(id, [label]);
  }

  private async submit(seat: Seat, tab: Tab, command: Command) {
    const meant = upgradeCommand(command, '2026-10-12', stepsFrom(tab.release.FORMAT)) as Command;
    this.witness.tried(meant, await tab.farm.records.farm.get('tickets', command.input.id));
    if (tab.release.FORMAT === 1) this.witness.savedByFirstRelease.add(command.input.id);
    const isSaved = await seat.submit(tab, command);
    this.story.push(`${seat.person}: ${isSaved ? 'saves' : 'cannot save'} ${JSON.stringify(command)}`);
    if (isSaved) this.witness.sawSaved(seat.person, meant);
    return isSaved;
  }

  private async manageTeam(person: Person) {
    const office = this.seats[0]!;
    const tab = await office.tab(0);
    const id = this.stage.ids[person];
    const member = await tab?.farm.records.farm.get('members', id);
    if (!tab || !member) return;
    if (member.status === 'removed') return this.stage.invite(person);
    const change: Command = this.dice.chance(25)
      ? { name: 'member.remove', input: { id } }
      : { name: 'member.update', input: { id, changes: { canFinance: !member.canFinance } } };
    await this.submit(
      office,
      tab,
      member.status === 'suspended' ? { name: 'member.confirm', input: { id } } : change,
    );
  }

  /** `hasty` leaves no quiet moment afterwards, so photos and housekeeping wait. */
  private async sync(seat: Seat, at: number, hasty = false) {
    const tab = seat.isBusy ? undefined : await seat.tab(at);
    if (!tab) return;
    seat.isBusy = true;
    await (hasty ? tab.farm.records : tab.farm).sync();
    seat.isBusy = false;
    if (seat.phone.isOff) return;
    this.story.push(`  ${seat.person}/${at} ${JSON.stringify(tab.farm.records.status)}`);
    const { error } = tab.farm.records.status;
    if (error !== null) assert.match(error, mustUpdate(tab.release.FORMAT, this.stage.firstRelease.FORMAT));
    for (const bin of await tab.farm.records.farm.range('bins', { index: 'all' })) assert(bin.currentBu >= 0);
    this.checkNoPrices(seat);
    return tab;
  }

  /** Once every tab knows. What a person typed and has not got through is theirs, and stays. */
  private checkNoPrices({ openTabs, phone, person }: Seat) {
    const members = openTabs.map(({ farm }) => farm.records);
    if (members.some(({ member, status }) => (member ? may(member, 'finance') : status.access !== 'removed')))
      return;
    for (const [key, text] of phone.values) {
      if (!key.includes(`/${person}_`)) continue;
      const kept = key.includes('/outbox/') ? JSON.stringify({ ...JSON.parse(text), command: null }) : text;
      assert.doesNotMatch(kept, PLANTED_PRICE, `a price is stored at ${key}`);
    }
  }

  /** The network, at its worst. */
  private async carry(seat: Seat, call: Parameters<Fetch>): Promise<Response> {
    if (this.isCalm) return this.deliver(call, seat.person);
    const { dice } = this;
    const tell = (what: string) => this.story.push(`  ${what}: ${call[0].split('?')[0]!.split('/').pop()}`);
    if (dice.chance(4)) {
      tell('captive portal');
      return new Response(PORTAL, { status: dice.pick([200, 401, 403, 511]) });
    }
    if (call[0].endsWith('/push')) this.echoes.push(call);
    const response = await this.deliver(call, seat.person);
    if (seat.isBusy && dice.chance(12)) {
      tell('reply is slow');
      await this.step().catch((error) => this.failures.push(error));
    }
    if (!dice.chance(12)) return response;
    tell('reply is lost');
    if (dice.chance(50)) throw new TypeError('Network request failed');
    return new Response(dice.pick(['', '{"now":1']), { status: dice.pick([200, 502]) });
  }

  private async deliver([url, init]: Parameters<Fetch>, person?: Person) {
    const version = this.stage.version();
    const response = await this.stage.serve(url, init);
    if (!/\/(push|pull)/.test(url)) return response;
    const text = await response.text();
    const answer: Answer = JSON.parse(text);
    if (url.endsWith('/push')) this.witness.pushed(JSON.parse(init.body as string), answer, version);
    const isWithout = response.ok ? !may(answer.member, 'finance') : text.includes('not_member');
    if (isWithout && person) this.witness.lostMoney.add(person);
    if (isWithout && PLANTED_PRICE.test(text)) this.failures.push(new Error(`a price was sent: ${text}`));
    return new Response(text, response);
  }

  /** Everyone is let back in and syncs, until nothing is left waiting. */
  private async end() {
    const { stage, seats } = this;
    this.story.push('calm');
    await stage.upgrade();
    for (const seat of seats) {
      if (stage.firstRelease.FORMAT < FORMAT) seat.upgrade({ everyTab: true });
      if (seat.phone.isOff) seat.kill();
      Object.assign(seat.phone, { online: true, writesLeft: Infinity });
    }

    let refused: RefusedWrite[] = [];
    for (let round = 0, isQuiet = false; !isQuiet; round++) {
      assert(round < 8, 'the devices never settled');
      // What still waits by now names a record that only ever existed by REST.
      if (round === 3) stage.state.now += RESEND_WINDOW_MS;
      const version = stage.version();
      const records = await readRecords(stage.database.read, stage.farmId);
      for (const person of PEOPLE) {
        const member = records.members.find(({ id }) => id === stage.ids[person]);
        if (member?.status === 'suspended')
          await stage.rest('owner', 'POST', `/farms/${stage.farmId}/push`, {
            commands: [{ id: this.dice.uuid(), name: 'member.confirm', input: { id: member.id } }],
          });
        else if (member?.status !== 'active') await stage.invite(person);
      }

      isQuiet = true;
      refused = [];
      for (const [seat, person, at] of this.everyTab()) {
        if (seat.person !== person) await seat.handTo(person);
        const { records: store } = (await this.sync(seat, at))!.farm;
        isQuiet &&=
          stage.version() === version && store.status.access === 'member' && store.status.waiting === 0;
        if (isQuiet) await checkShows(store.farm, records, store.member!);
        refused.push(...store.refused);
      }
      if (!isQuiet) continue;
      checkTotals(records);
      await this.witness.check(records, refused);
    }
    assert.deepEqual([...this.failures, ...stage.state.errors], []);
  }

  private everyTab() {
    return this.seats.flatMap((seat) =>
      [seat.person, ...seat.people.filter((person) => person !== seat.person)].flatMap((person) =>
        Array.from({ length: seat.tabCount }, (_, at) => [seat, person, at] as const),
      ),
    );
  }
}
