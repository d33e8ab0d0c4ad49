import { registerRootComponent } from "expo";
import { App } from "./app/App";
import { createNativeServices } from "./src/services/createNativeServices";

const services = createNativeServices();
services.splashScreen.preventAutoHide();

registerRootComponent(() => <App services={services} />);
