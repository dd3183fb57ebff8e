import { UnknownRouteScreen } from "../src/shell/unknown-route-screen";

export default UnknownRouteScreen;
