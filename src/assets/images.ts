import avatar01 from './images/avatar-01.png';
import avatar02 from './images/avatar-02.png';
import avatar03 from './images/avatar-03.png';
import avatar04 from './images/avatar-04.png';
import avatar05 from './images/avatar-05.png';
import avatar06 from './images/avatar-06.png';
import avatar07 from './images/avatar-07.png';
import avatar08 from './images/avatar-08.png';
import avatar09 from './images/avatar-09.png';
import avatar10 from './images/avatar-10.png';
import avatar11 from './images/avatar-11.png';
import avatar12 from './images/avatar-12.png';
import crackedGem from './images/cracked-gem.png';
import crystal from './images/crystal-cluster.png';
import flame from './images/flame.png';
import gift from './images/gift.png';
import logo from './images/logo-mark.png';
import offlineCloud from './images/offline-cloud.png';
import parachute from './images/parachute.png';
import speechBubbles from './images/speech-bubbles.png';
import ticket from './images/ticket.png';
import trophy from './images/trophy.png';
import xp from './images/xp-coin.png';

export const ARTWORK_IMAGES = {
  crackedGem,
  crystal,
  flame,
  gift,
  logo,
  offlineCloud,
  parachute,
  speechBubbles,
  ticket,
  trophy,
  xp,
};

export type ArtworkName = keyof typeof ARTWORK_IMAGES;

export const AVATAR_IMAGES = {
  'avatar-01': avatar01,
  'avatar-02': avatar02,
  'avatar-03': avatar03,
  'avatar-04': avatar04,
  'avatar-05': avatar05,
  'avatar-06': avatar06,
  'avatar-07': avatar07,
  'avatar-08': avatar08,
  'avatar-09': avatar09,
  'avatar-10': avatar10,
  'avatar-11': avatar11,
  'avatar-12': avatar12,
};
