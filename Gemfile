source 'https://rubygems.org'

# Expo's CocoaPods scripts call filter_map, which the Ruby 2.6 of macOS lacks.
ruby '>= 2.7'

# The versions that React Native 0.86 supports.
gem 'cocoapods', '>= 1.15.2'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'xcodeproj', '< 1.26.0'
gem 'concurrent-ruby', '< 1.3.4'

# CocoaPods requires these, and Ruby 3.4 and later do not provide them by default.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
