import { startReconciler } from '@/lib/reconciler';
import { createTestServices } from '@/test/test-services';

const commitEmptyWrite = (services) => services.database.write(async () => undefined);

test('triggers during a run cause one more run', async () => {
  const services = await createTestServices();
  const reconcile = jest.fn(
    () => new Promise((resolve) => services.clock.setTimeout(resolve, 100)),
  );
  startReconciler(services, 'test', reconcile);

  await Promise.all([
    commitEmptyWrite(services),
    commitEmptyWrite(services),
    commitEmptyWrite(services),
  ]);
  await services.clock.advance(1000);

  expect(reconcile).toHaveBeenCalledTimes(2);
});

test('a failure is logged', async () => {
  const services = await createTestServices();

  startReconciler(services, 'test', () => Promise.reject(new Error('expected failure')));
  await services.clock.advance(0);

  expect(services.logger.errors).toMatchObject([{ message: 'Reconciliation of test failed' }]);
});

test('a stopped reconciler ignores commits', async () => {
  const services = await createTestServices();
  const reconcile = jest.fn(async () => undefined);
  startReconciler(services, 'test', reconcile)();

  await commitEmptyWrite(services);

  expect(reconcile).toHaveBeenCalledTimes(1);
});
