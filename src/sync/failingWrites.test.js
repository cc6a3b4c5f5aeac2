import { aGoal, anEntry } from '../../dev/data/records';
import { addDevice, startWith } from '../../dev/testing/testDevice';

test('whichever SQLite write fails, what was acknowledged is kept, and nothing else', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  let failing = 0;
  let writes;
  do {
    failing += 1;
    writes = 0;
    const { milestone, habit, records } = aGoal({ targetValue: 1000 });
    const { server, account, device } = await startWith(records);
    await account.push([anEntry(milestone, '2027-01-02', { delta: 100 })]);
    device.beforeWrite = () => {
      if ((writes += 1) === failing) throw new Error('disk I/O error');
    };

    let expected = 100;
    for (const day of ['2027-01-09', '2027-01-11']) {
      await device.tick(habit, { day }).then(
        () => (expected += 2),
        () => {},
      );
      await device.sync();
    }
    device.beforeWrite = () => {};
    await device.sync();

    const values = [device, await device.restart(), await addDevice(server)].map(
      (each) => each.ring(milestone).currentValue,
    );
    expect({ failing, values }).toEqual({ failing, values: [expected, expected, expected] });
  } while (writes >= failing);
  expect(failing).toBeGreaterThan(20);
});
