export * from '@pressleaf/app/test/support/scenes';
