import { bladderAndKidneys } from './list/bladder-and-kidneys.ts';
import { blood } from './list/blood.ts';
import { bloodPressure } from './list/blood-pressure.ts';
import { bonesAndJoints } from './list/bones-and-joints.ts';
import { brainAndNerves } from './list/brain-and-nerves.ts';
import { breathingAndAllergy } from './list/breathing-and-allergy.ts';
import { cancerAndTransplants } from './list/cancer-and-transplants.ts';
import { cholesterol } from './list/cholesterol.ts';
import { diabetes } from './list/diabetes.ts';
import { digestion } from './list/digestion.ts';
import { eyes } from './list/eyes.ts';
import { heart } from './list/heart.ts';
import { hormones } from './list/hormones.ts';
import { infections } from './list/infections.ts';
import { moodAndSleep } from './list/mood-and-sleep.ts';
import { pain } from './list/pain.ts';
import { skinAndMouth } from './list/skin-and-mouth.ts';
import { vitaminsAndMinerals } from './list/vitamins-and-minerals.ts';

export const drugs = [
  bladderAndKidneys,
  blood,
  bloodPressure,
  bonesAndJoints,
  brainAndNerves,
  breathingAndAllergy,
  cancerAndTransplants,
  cholesterol,
  diabetes,
  digestion,
  eyes,
  heart,
  hormones,
  infections,
  moodAndSleep,
  pain,
  skinAndMouth,
  vitaminsAndMinerals,
].flat();
