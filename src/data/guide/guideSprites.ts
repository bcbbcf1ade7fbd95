import ant from '../../../assets/art/guide-ant.png';
import aphid from '../../../assets/art/guide-aphid.png';
import bumblebee from '../../../assets/art/guide-bumblebee.png';
import chafer from '../../../assets/art/guide-chafer.png';
import copperButterfly from '../../../assets/art/guide-copper-butterfly.png';
import footprints from '../../../assets/art/guide-footprints.png';
import greenbottle from '../../../assets/art/guide-greenbottle.png';
import hat from '../../../assets/art/guide-hat.png';
import hawkmoth from '../../../assets/art/guide-hawkmoth.png';
import hornet from '../../../assets/art/guide-hornet.png';
import hoverfly from '../../../assets/art/guide-hoverfly.png';
import leafBeetle from '../../../assets/art/guide-leaf-beetle.png';
import mantis from '../../../assets/art/guide-mantis.png';
import nest from '../../../assets/art/guide-nest.png';
import phone from '../../../assets/art/guide-phone.png';
import spider from '../../../assets/art/guide-spider.png';
import stripedBug from '../../../assets/art/guide-striped-bug.png';
import swallowtail from '../../../assets/art/guide-swallowtail.png';
import tap from '../../../assets/art/guide-tap.png';
import whiteButterfly from '../../../assets/art/guide-white-butterfly.png';

export const GUIDE_SPRITES = {
  ant,
  aphid,
  bumblebee,
  chafer,
  copperButterfly,
  footprints,
  greenbottle,
  hat,
  hawkmoth,
  hornet,
  hoverfly,
  leafBeetle,
  mantis,
  nest,
  phone,
  spider,
  stripedBug,
  swallowtail,
  tap,
  whiteButterfly,
} as const;
