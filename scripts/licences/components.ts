import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Component {
  name: string;
  licence: string;
  text: string;
}

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

/** Returns `notice` followed by the standard text of the SPDX identifier `licence`. */
export function createComponent(name: string, licence: string, notice: string): Component {
  const textPath = path.join(__dirname, 'texts', `${licence}.txt`);
  if (!existsSync(textPath)) {
    throw new Error(`licence of ${name} is "${licence}", expected its standard text at ${textPath}`);
  }
  return { name, licence, text: `${notice}\n\n${readFileSync(textPath, 'utf8')}` };
}

function createFontComponent(name: string, packageName: string): Component {
  const textPath = path.join(ROOT_DIRECTORY, 'node_modules', packageName, 'LICENSE_FONT');
  return { name, licence: 'OFL-1.1', text: readFileSync(textPath, 'utf8') };
}

export const ASSET_COMPONENTS: Component[] = [
  createFontComponent('BIZ UDPGothic', '@expo-google-fonts/biz-udpgothic'),
  createFontComponent('DotGothic16', '@expo-google-fonts/dotgothic16'),
  createComponent('Ionicons', 'MIT', 'Copyright (c) 2015-present Ionic (http://ionic.io/)'),
  createComponent(
    'MobileNetV2 (MediaPipe Objectron)',
    'Apache-2.0',
    'Copyright Google LLC\n\nThe insect classifier was fine-tuned from the MobileNetV2 weights in @mediapipe/objectron.',
  ),
];

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** Code that Gradle and CocoaPods link, or that a package vendors under another licence. npm does not list it. */
export const NATIVE_COMPONENTS: Component[] = [
  createComponent('Android Image Cropper', 'Apache-2.0', 'Copyright Arthur Teplitzki and contributors'),
  createComponent('AndroidSVG', 'Apache-2.0', 'Copyright Paul LeBeau, Cave Rock Software Ltd.'),
  createComponent('AndroidX, Material Components', 'Apache-2.0', 'Copyright The Android Open Source Project'),
  createComponent('Apache Commons Codec, IO', 'Apache-2.0', 'Copyright The Apache Software Foundation'),
  createComponent('APNG4Android', 'Apache-2.0', 'Copyright Zhou Pengfei'),
  createComponent('BlurView', 'Apache-2.0', 'Copyright Dmytro Saviuk'),
  createComponent('Boost', 'BSL-1.0', 'Copyright the Boost contributors'),
  createComponent('dav1d', 'BSD-2-Clause', 'Copyright VideoLAN and dav1d authors. All rights reserved.'),
  createComponent(
    'double-conversion',
    'BSD-3-Clause',
    'Copyright the V8 project authors. All rights reserved.',
  ),
  createComponent('fast_float', 'MIT', 'Copyright (c) The fast_float authors'),
  createComponent('fmt', 'MIT', 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'),
  createComponent('Folly, fbjni, SoLoader', 'Apache-2.0', META_COPYRIGHT),
  createComponent(
    'Glide',
    'BSD-2-Clause',
    'Copyright Google, Inc. and Bump Technologies, Inc. All rights reserved.',
  ),
  createComponent('Glide Transformations', 'Apache-2.0', 'Copyright Wasabeef'),
  createComponent('glog', 'BSD-3-Clause', 'Copyright (c) Google Inc. All rights reserved.'),
  {
    name: 'Google Play services location',
    licence: 'Android Software Development Kit License',
    text: 'Copyright Google LLC\n\nUsed on Android under the terms at https://developer.android.com/studio/terms',
  },
  createComponent('Hermes, Yoga, Fresco', 'MIT', META_COPYRIGHT),
  createComponent('jpeg-js decoder', 'Apache-2.0', 'Copyright 2011 notmasteryet'),
  createComponent(
    'jpeg-js encoder',
    'BSD-3-Clause',
    'Copyright (c) 2008, Adobe Systems Incorporated. All rights reserved.',
  ),
  createComponent('Kotlin, kotlinx.coroutines', 'Apache-2.0', 'Copyright JetBrains s.r.o. and contributors'),
  createComponent('libavif', 'BSD-2-Clause', 'Copyright 2019 Joe Drago. All rights reserved.'),
  createComponent('libwebp', 'BSD-3-Clause', 'Copyright (c) Google Inc. All rights reserved.'),
  createComponent('LiteRT, TensorFlow Lite', 'Apache-2.0', 'Copyright The TensorFlow Authors'),
  createComponent('OkHttp, Okio', 'Apache-2.0', 'Copyright Square, Inc.'),
  createComponent('SDWebImage', 'MIT', 'Copyright (c) Olivier Poitrey and contributors'),
  createComponent('SocketRocket', 'BSD-3-Clause', 'Copyright (c) Facebook, Inc. All rights reserved.'),
  {
    name: 'SQLite',
    licence: 'Public domain',
    text: 'The authors of SQLite have dedicated its code and documentation to the public domain.',
  },
  createComponent(
    'XNNPACK',
    'BSD-3-Clause',
    'Copyright (c) Facebook, Inc. and its affiliates. Copyright 2019 Google LLC',
  ),
];
