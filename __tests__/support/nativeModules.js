// Stand-ins for native modules, which Jest cannot load.
