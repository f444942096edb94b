#!/usr/bin/env node
import '../dist/waybills.js';
