import { registerRootComponent } from 'expo';
import { useWindowDimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { createStore } from '../../src/redux/store';
import { Panel } from './Panel';
import { services } from './services';
import './stage.css';
import { switches } from './switches';

const PANEL_FROM_WIDTH = 760;

// On by default on a phone. It takes screens that are out of sight out of the keyboard's way.
enableScreens();

// For the browser tests, which run at phone width and so have no panel.
window.furlong = { switches, reminders: services.reminders, push: services.push };

function Stage({ store }) {
  const isWide = useWindowDimensions().width >= PANEL_FROM_WIDTH;
  return (
    <div className={isWide ? 'stage wide' : 'stage'}>
      <main className="phone">
        <App services={services} store={store} />
      </main>
      {isWide && <Panel />}
    </div>
  );
}

// In a browser, SQLite's files can be open in one tab only. This one waits for its turn.
const notice = setTimeout(() => {
  document.getElementById('root').innerHTML =
    '<p class="other-tab">Furlong is open in another tab. Close that one to use it here.</p>';
}, 1000);

navigator.locks.request('furlong', () => {
  clearTimeout(notice);
  const store = createStore(services);
  registerRootComponent(() => <Stage store={store} />);
  return new Promise(() => {});
});
