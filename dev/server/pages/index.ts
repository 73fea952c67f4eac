import { formatMoney } from '@pressleaf/core';
import { Eta } from 'eta';

const templates = new Eta({ views: __dirname });

export const renderPage = (name: 'inbox' | 'checkout', data: object): string =>
  templates.render(name, { ...data, formatMoney });
