import { createApp } from '@pressleaf/app/src/infrastructure/createApp';
import { registerRootComponent } from 'expo';
import { browserServices } from './browserServices';
import DevPanel from './panel/DevPanel';
import { wheelSideways } from './wheelSideways';

void browserServices().then(services => {
  const App = createApp(services);
  registerRootComponent(() => (
    <div className="desk">
      <main className="phone" onWheel={wheelSideways}>
        <App />
      </main>
      <DevPanel apiUrl={services.config.apiUrl} />
    </div>
  ));
});
