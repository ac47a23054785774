import { createContext, use } from 'react';
import type { Language } from '../core/text/language';
import { translations } from './translations';

export const LanguageContext = createContext<Language>('en');

export const useLanguage = () => use(LanguageContext);

export const useMessages = () => translations[useLanguage()];
