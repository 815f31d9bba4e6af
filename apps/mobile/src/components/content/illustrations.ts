export const illustrations = {
  bicycle: require('../../../assets/illustrations/bicycle.png'),
  books: require('../../../assets/illustrations/books.png'),
  camera: require('../../../assets/illustrations/camera.png'),
  chat: require('../../../assets/illustrations/speech-balloon.png'),
  cup: require('../../../assets/illustrations/hot-beverage.png'),
  error: require('../../../assets/illustrations/adhesive-bandage.png'),
  gem: require('../../../assets/illustrations/gem-stone.png'),
  grownUp: require('../../../assets/illustrations/teddy-bear.png'),
  hourglass: require('../../../assets/illustrations/hourglass-not-done.png'),
  key: require('../../../assets/illustrations/key.png'),
  lemon: require('../../../assets/illustrations/lemon.png'),
  lightBulb: require('../../../assets/illustrations/light-bulb.png'),
  lock: require('../../../assets/illustrations/locked.png'),
  notFound: require('../../../assets/illustrations/magnifying-glass-tilted-left.png'),
  offline: require('../../../assets/illustrations/satellite-antenna.png'),
  openBook: require('../../../assets/illustrations/open-book.png'),
  party: require('../../../assets/illustrations/party-popper.png'),
  picture: require('../../../assets/illustrations/framed-picture.png'),
  sparkles: require('../../../assets/illustrations/sparkles.png'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof illustrations;
