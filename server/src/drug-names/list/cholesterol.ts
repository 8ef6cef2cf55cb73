import type { Drug } from '../drug.ts';

export const cholesterol: Drug[] = [
  {
    us: ['Atorvastatin', 'Lipitor'],
    es: ['Atorvastatina', 'Cardyl', 'Zarator', 'Prevencor', 'Thervan', 'Atoris'],
    common: true,
  },
  {
    us: ['Rosuvastatin', 'Crestor', 'Ezallor'],
    es: ['Rosuvastatina', 'Crestor', 'Provisacor', 'Alzil', 'Arrox'],
    common: true,
  },
  { us: ['Simvastatin', 'Zocor'], es: ['Simvastatina', 'Zocor', 'Pantok'], common: true },
  { us: ['Pravastatin', 'Pravachol'], es: ['Pravastatina', 'Liplat'], common: true },
  { us: ['Lovastatin', 'Mevacor', 'Altoprev'], es: ['Lovastatina'] },
  { us: ['Pitavastatin', 'Livalo', 'Zypitamag'], es: ['Pitavastatina', 'Livazo', 'Alipza'] },
  { us: ['Fluvastatin', 'Lescol'], es: ['Fluvastatina', 'Lescol Prolib'] },
  { us: ['Ezetimibe', 'Zetia'], es: ['Ezetimiba', 'Ezetrol', 'Absorcol'], common: true },
  {
    us: ['Ezetimibe + Simvastatin', 'Vytorin'],
    es: ['Ezetimiba + Simvastatina', 'Inegy', 'Vytorin'],
  },
  { es: ['Ezetimiba + Atorvastatina', 'Atozet', 'Orvatez'] },
  { es: ['Rosuvastatina + Ezetimiba', 'Twicor', 'Alzil Plus', 'Lipocomb', 'Arrox Plus', 'Zenon'] },
  {
    us: ['Amlodipine + Atorvastatin', 'Caduet'],
    es: ['Amlodipino + Atorvastatina', 'Caduet', 'Astucor'],
  },
  { es: ['Ácido Acetilsalicílico + Atorvastatina + Ramipril', 'Trinomia'] },
  {
    us: ['Fenofibrate', 'Tricor', 'Lipofen', 'Antara', 'Fenoglide'],
    es: ['Fenofibrato', 'Secalip'],
  },
  { us: ['Fenofibric Acid'] },
  { es: ['Pravastatina + Fenofibrato', 'Pravafenix'] },
  { us: ['Gemfibrozil', 'Lopid'], es: ['Gemfibrozilo', 'Lopid', 'Trialmin'] },
  { es: ['Bezafibrato', 'Eulitop'] },
  { us: ['Icosapent Ethyl', 'Vascepa'], es: ['Icosapento de Etilo', 'Vazkepa'] },
  { us: ['Omega-3 Acid Ethyl Esters', 'Lovaza'] },
  { us: ['Evolocumab', 'Repatha'], es: ['Evolocumab', 'Repatha'] },
  { us: ['Alirocumab', 'Praluent'], es: ['Alirocumab', 'Praluent'] },
  { us: ['Inclisiran', 'Leqvio'], es: ['Inclisirán', 'Leqvio'] },
  { us: ['Bempedoic Acid', 'Nexletol'], es: ['Ácido Bempedoico', 'Nilemdo'] },
  {
    us: ['Bempedoic Acid + Ezetimibe', 'Nexlizet'],
    es: ['Ácido Bempedoico + Ezetimiba', 'Nustendi'],
  },
  {
    us: ['Cholestyramine', 'Questran', 'Prevalite'],
    es: ['Colestiramina', 'Resincolestiramina', 'Efensol'],
  },
  { us: ['Colesevelam', 'Welchol'], es: ['Colesevelam', 'Cholestagel'] },
  { us: ['Colestipol', 'Colestid'] },
  { us: ['Niacin', 'Niaspan', 'Niacor'] },
];
