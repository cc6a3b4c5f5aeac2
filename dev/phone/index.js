import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { createStore } from '../../src/redux/store';
import { createPhoneServices } from '../../src/services/phone';
import { createFakeBilling } from '../standIns/billing';
import { signInAs } from '../standIns/google';
import { createFakePush } from '../standIns/push';

const phone = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

const services = {
  ...phone,
  google: signInAs('demo'),
  billing: createFakeBilling(phone.storage),
  push: createFakePush(),
};

const store = createStore(services);

registerRootComponent(() => <App services={services} store={store} />);
