import auth from './auth.json';
import camera from './camera.json';
import common from './common.json';
import consent from './consent.json';
import library from './library.json';
import lookup from './lookup.json';
import parentPin from './parentPin.json';
import plans from './plans.json';
import practice from './practice.json';
import profiles from './profiles.json';
import report from './report.json';
import scan from './scan.json';
import scenes from './scenes.json';
import settings from './settings.json';
import tutor from './tutor.json';
import wordDetail from './wordDetail.json';

export const tr = {
  auth,
  camera,
  common,
  consent,
  library,
  lookup,
  parentPin,
  plans,
  practice,
  profiles,
  report,
  scan,
  scenes,
  settings,
  tutor,
  wordDetail,
};
