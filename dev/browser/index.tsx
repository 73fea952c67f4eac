import { createApp } from '@pressleaf/app/src/infrastructure/createApp';
import { registerRootComponent } from 'expo';
import { browserServices } from './browserServices';
import DevPanel from './panel/DevPanel';

void browserServices().then(services => {
  const App = createApp(services);
  registerRootComponent(() => (
    <div className="desk">
      <main className="phone">
        <App />
      </main>
      <DevPanel apiUrl={services.config.apiUrl} />
    </div>
  ));
});
