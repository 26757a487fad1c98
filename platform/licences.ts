import licences from '../assets/licences.json';

export const LICENCES: { name: string; licence: string; text: string }[] = licences;
